import {useSession} from '../account/session/sessionHooks';
import {useWrite} from '../sync/useWrite';
import {useServices} from '../utilities/ServicesContext';
import {findTargetStatus, listOrderRoles} from './orderRules';

/** Returns what the signed-in member may do with the order, and a function that queues a status move. */
export function useOrderCommands(order) {
  const {isLab} = useSession();
  const {haptics} = useServices();
  const write = useWrite();
  const roles = listOrderRoles(order, isLab);

  /** Adds the status move to a batch. `options` are those of batch.command. */
  function addTransition(batch, action, options) {
    return batch.command(action, order, {...options, toStatus: findTargetStatus(order, action, roles)});
  }

  /** @param {object | ((batch: object) => object)} options Those of batch.command, or a function that returns them. */
  async function runTransition(action, options = {}) {
    await write((batch) => addTransition(batch, action, typeof options === 'function' ? options(batch) : options));
    haptics.notifySuccess();
  }

  return {
    isFabricator: roles.includes('technician'),
    canPerform: (action) => findTargetStatus(order, action, roles) !== null,
    addTransition,
    runTransition,
  };
}
