import uniqBy from 'lodash/uniqBy';
import {listMeasurementSides} from '../../catalog/bodyRegions';

const SIDE_MODIFIERS = {right: 'RT', left: 'LT'};

/** Returns one line per side for a code, right first: a bilateral item is billed as RT and LT. */
export function createBillingLines({code, description, quantity = 1}, sides) {
  return [...sides].sort((a, b) => b.localeCompare(a)).map((side) => ({code, description, quantity, side}));
}

export function listBillingSides(catalogItem, orderSide) {
  return listMeasurementSides(catalogItem.bodyRegion, orderSide);
}

/** Returns the lines for the catalog item's default codes. */
export function suggestBillingLines(catalogItem, orderSide) {
  return catalogItem.billingCodes
    .filter(({isDefault}) => isDefault)
    .flatMap((billingCode) => createBillingLines(billingCode, listBillingSides(catalogItem, orderSide)));
}

/** Returns the codes of lines, each with one line for every side in sides. */
export function changeBillingSides(lines, sides) {
  return uniqBy(lines, 'code').flatMap((line) => createBillingLines(line, sides));
}

/** "L1960-RT" */
export function formatBillingCode({code, side}) {
  return side === 'na' ? code : `${code}-${SIDE_MODIFIERS[side]}`;
}
