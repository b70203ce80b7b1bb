import {loadDemoData} from '../../dev/demo/loadDemoData';

/** Playwright's global setup for the screenshots; it runs after startStack. */
export default async function loadDemoDataForScreenshots() {
  await loadDemoData(`${process.env.PREVIEW_URL}/api`);
}
