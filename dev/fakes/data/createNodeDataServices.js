import once from 'lodash/once';
import initSqlJs from 'sql.js';
import {createFakeDataServices} from './createFakeDataServices';
import {createSqlJsDriver} from './createSqlJsDriver';

const loadSqlJs = once(() => initSqlJs());

/** Returns the data services of one device, in memory. A second runtime on the same services is a restart. */
export function createNodeDataServices({apiBaseUrl, storage = new Map()}) {
  return createFakeDataServices({apiBaseUrl, database: createSqlJsDriver(loadSqlJs), storage});
}
