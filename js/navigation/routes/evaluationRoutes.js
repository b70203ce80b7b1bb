import {EvaluationScreen} from '../../evaluations/EvaluationScreen';

/** Stack screens by route name. */
export const evaluationRoutes = {Evaluation: EvaluationScreen};
