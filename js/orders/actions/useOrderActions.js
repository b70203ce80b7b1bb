import {useNavigation} from '@react-navigation/native';
import pickBy from 'lodash/pickBy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../account/session/sessionHooks';
import {useSnackbar} from '../../components';
import {useAsyncAction} from '../../utilities/useAsyncAction';
import {AWAITING_FABRICATION_STATUSES, getStageStatus, isOrderOpen} from '../orderRules';
import {useOrderSheet} from '../print/useOrderSheet';
import {useOrderCommands} from '../useOrderCommands';
import {FabricationSheet} from './FabricationSheet';
import {HoldSheet} from './HoldSheet';
import {ReturnSheet} from './ReturnSheet';
import {usePracticeCommands} from './usePracticeCommands';

/**
 * Returns `actions`, each {label, icon, onPress} by name, with only those that the member may use on the order now,
 * and `sheet`, the form that an action opened.
 */
export function useOrderActions(order, {delivery, isRebooking}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const {isLab, isAdmin} = useSession();
  const {showError} = useSnackbar();
  const runAction = useAsyncAction(showError);
  const {canPerform, isFabricator, runTransition} = useOrderCommands(order);
  const commands = usePracticeCommands(order, delivery);
  const {printSheet, shareSheet} = useOrderSheet(order);
  const [sheet, setSheet] = useState(null);
  const orderId = order.id;
  const isBeingFabricated = AWAITING_FABRICATION_STATUSES.includes(getStageStatus(order));
  const advanceMode = order.status === 'submitted' ? 'start' : 'finish';

  // The sheet keeps the copy of the order that the user saw when it opened, so a newer status is a conflict.
  const openSheet = (Sheet, props) => () => setSheet(<Sheet order={order} onClose={() => setSheet(null)} {...props} />);
  const openRoute = (routeName, params) => () => navigation.navigate(routeName, params);
  const createAction = (labelKey, icon, handler) => ({label: t(labelKey), icon, onPress: () => runAction(handler)});
  const resumeOrder = () =>
    runTransition('resumeOrder', {orderFields: {holdReason: '', problem: null, statusBeforeHold: null}});

  const actions = pickBy({
    advance:
      canPerform('advanceOrder') &&
      createAction(`fabrication.${advanceMode}.action`, undefined, openSheet(FabricationSheet, {mode: advanceMode})),
    updateFabrication:
      isFabricator &&
      isOrderOpen(order) &&
      createAction('fabrication.update.title', 'truck-outline', openSheet(FabricationSheet, {mode: 'update'})),
    hold: canPerform('holdOrder') && createAction('hold.action', 'pause', openSheet(HoldSheet)),
    flag:
      isFabricator &&
      canPerform('holdOrder') &&
      createAction('hold.flag', 'flag-outline', openSheet(HoldSheet, {isProblem: true})),
    resume: canPerform('resumeOrder') && createAction('hold.resume', 'play', resumeOrder),
    addScan:
      !isLab && isBeingFabricated && createAction('furtherScan.title', 'cube-scan', openRoute('OrderScan', {orderId})),
    schedule:
      canPerform('scheduleDelivery') &&
      createAction(
        isRebooking ? 'delivery.rebook' : 'delivery.schedule',
        undefined,
        openRoute('DeliveryForm', {orderId}),
      ),
    deliverNow:
      canPerform('deliverOrder') &&
      createAction('delivery.deliverNow', 'account-check-outline', openRoute('DeliveryCompletion', {orderId})),
    complete:
      canPerform('completeDelivery') &&
      delivery &&
      createAction(
        'delivery.markDelivered',
        undefined,
        openRoute('DeliveryCompletion', {orderId, deliveryId: delivery.id}),
      ),
    returnToLab: canPerform('returnOrder') && createAction('return.action', 'keyboard-return', openSheet(ReturnSheet)),
    repeat: !isLab && !isOrderOpen(order) && createAction('reorder', 'repeat', commands.repeatOrder),
    remake:
      !isLab &&
      ['ready', 'delivered'].includes(order.status) &&
      createAction('remake.action', 'autorenew', commands.remakeOrder),
    print: createAction('sheet.print', 'printer-outline', printSheet),
    share: createAction('sheet.share', 'export-variant', shareSheet),
    auditLog:
      isAdmin && createAction('patients:detail.auditLog', 'history', openRoute('AuditLog', {recordId: orderId})),
    withdraw: canPerform('withdrawOrder') && createAction('withdraw.action', 'undo', commands.withdrawOrder),
    cancel: canPerform('cancelOrder') && {
      ...createAction('cancel.action', 'close-circle-outline', commands.cancelOrder),
      isDestructive: true,
    },
  });
  return {actions, sheet};
}
