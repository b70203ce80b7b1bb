const {randomUUID} = require('crypto');
const moment = require('moment');
const {createDemoScan} = require('./createDemoScan');

// demoCases.json gives dates as offsets from today, so the data looks current whenever it is loaded.

function resolveTime({day, time = '09:00'}) {
  const [hour, minute] = time.split(':').map(Number);
  return moment().add(day, 'days').set({hour, minute}).startOf('minute');
}

function resolveDelivery({day, time, ...fields}) {
  return {...fields, scheduledAt: resolveTime({day, time}).toISOString()};
}

async function createDemoOrder({practice, lab}, evaluation, {dueDay, hasScan, delivery, comments = [], ...fields}) {
  const scanIds = hasScan ? [(await createDemoScan(practice.clinician, evaluation)).id] : [];
  const order = await practice.createOrder({
    ...fields,
    lab,
    evaluation,
    scanIds,
    dueDate: resolveTime({day: dueDay}).format('YYYY-MM-DD'),
    delivery: delivery && resolveDelivery(delivery),
  });
  const authors = {clinician: practice.clinician, technician: lab.technician};
  for (const {author, body} of comments) {
    await authors[author].pushMutation({
      type: 'addComment',
      recordId: randomUUID(),
      payload: {orderId: order.id, body},
    });
  }
}

/** Creates one entry of demoCases.json: a patient, with an optional evaluation and an optional order. */
async function createDemoCase(clinics, demoCase) {
  const {ageMonths, ...patientFields} = demoCase.patient;
  const infantFields = ageMonths && {
    dob: moment().subtract(ageMonths, 'months').subtract(9, 'days').format('YYYY-MM-DD'),
  };
  const patient = await clinics.practice.createPatient({...patientFields, ...infantFields});
  if (!demoCase.evaluation) {
    return;
  }

  const diagnoses = demoCase.evaluation.diagnoses.map((diagnosis) => ({...diagnosis, system: 'ICD-10-CM'}));
  const evaluation = await clinics.practice.createEvaluation({...demoCase.evaluation, patient, diagnoses});
  if (demoCase.order) {
    await createDemoOrder(clinics, evaluation, demoCase.order);
  }
}

module.exports = {createDemoCase};
