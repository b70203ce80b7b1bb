import {useDatabase} from '../../storage/queryHooks';
import {useWrite} from '../../sync/useWrite';
import {useServices} from '../../utilities/ServicesContext';
import {FABRICATOR_CHOICES_SQL} from '../orderQueries';
import {createNewOrderPayload} from './orderFormValues';

/** Returns the fabricator of the practice's latest order, else its only one, else undefined. */
async function queryDefaultFabricator(database) {
  const fabricators = (await database.query(FABRICATOR_CHOICES_SQL)).filter(({isAvailable}) => isAvailable);
  const [latestOrder] = await database.query(
    "SELECT data FROM orders WHERE status <> 'draft' ORDER BY updated_at DESC LIMIT 1",
  );
  const latestFabricatorId = latestOrder?.labClinicId ?? latestOrder?.fabricatorId;
  return fabricators.length === 1 ? fabricators[0] : fabricators.find(({id}) => id === latestFabricatorId);
}

/** Returns a function that resolves to the draft for an evaluation and a device, creating it unless it exists. */
export function useCreateDraft() {
  const database = useDatabase();
  const write = useWrite();
  const {clock} = useServices();

  return async function createDraft({evaluationId, catalogItemId}) {
    const [existingDraft] = await database.query(
      "SELECT data FROM orders WHERE evaluation_id = ? AND catalog_item_id = ? AND status = 'draft'",
      [evaluationId, catalogItemId],
    );
    if (existingDraft) {
      return existingDraft;
    }
    const payload = createNewOrderPayload({
      evaluation: await database.getRecord('evaluation', evaluationId),
      catalogItem: await database.getRecord('catalogItem', catalogItemId),
      scans: await database.query('SELECT data FROM scans WHERE evaluation_id = ?', [evaluationId]),
      fabricator: await queryDefaultFabricator(database),
      now: clock.now(),
    });
    return write((batch) => batch.save('order', {base: null, payload}));
  };
}
