const {ApiClinic} = require('./ApiClinic');
const {STEPS_BY_STATUS} = require('./orderSteps');
const {DEFAULT_PATIENT, buildEvaluationInput, buildOrderInput} = require('./recordDefaults');

/** A practice whose clinician creates records. Each create method returns the server's copy. */
class ApiPractice extends ApiClinic {
  /** Creates a practice with an admin and a clinician. */
  static async create(apiUrl, {name = 'Northgate O&P', adminLogin, clinicianLogin} = {}) {
    const practice = await this.createWithAdmin(
      apiUrl,
      {displayName: 'Alex Romero', ...adminLogin},
      {name, kind: 'practice', address: '410 Northgate Way, Seattle, WA 98125', phone: '(206) 555-0142'},
    );
    practice.clinician = await practice.addMember({
      displayName: 'Dana Whitfield',
      role: 'clinician',
      ...clinicianLogin,
    });
    return practice;
  }

  async linkLab(lab) {
    await this.admin.http.post('/lab-links', {labCode: lab.clinic.labCode});
  }

  async findCatalogItem(deviceName) {
    const catalogItems = await this.clinician.fetchRecords('catalogItem');
    const catalogItem = catalogItems.find(({name}) => name === deviceName);
    if (!catalogItem) {
      throw new Error(`deviceName "${deviceName}" is not one of: ${catalogItems.map(({name}) => name).join(', ')}`);
    }
    return catalogItem;
  }

  createPatient(overrides) {
    return this.clinician.createRecord('patient', {...DEFAULT_PATIENT, ...overrides});
  }

  /** Creates a complete evaluation with every template measurement of deviceName, except omittedMeasurementKeys. */
  async createEvaluation({
    patient,
    deviceName = 'Solid AFO',
    side = 'right',
    bodyScale = 1,
    omittedMeasurementKeys = [],
    ...overrides
  } = {}) {
    const input = buildEvaluationInput({
      patient: patient ?? (await this.createPatient()),
      catalogItem: await this.findCatalogItem(deviceName),
      side,
      bodyScale,
      omittedMeasurementKeys,
    });
    return this.clinician.createRecord('evaluation', {...input, ...overrides});
  }

  /**
   * Creates an order and moves it to `status`; any status but draft needs `lab`. `reason` is for a hold or a
   * cancellation, and `delivery` overrides delivery fields. Other keys are order fields.
   */
  async createOrder({
    status = 'draft',
    lab,
    patient,
    evaluation,
    deviceName,
    side,
    options,
    reason,
    delivery,
    fittingNote,
    ...overrides
  } = {}) {
    const orderedEvaluation = evaluation ?? (await this.createEvaluation({patient, deviceName, side}));
    const catalogItem = await this.clinician.fetchRecord('catalogItem', orderedEvaluation.catalogItemIds[0]);
    const input = buildOrderInput({evaluation: orderedEvaluation, catalogItem, lab, options});
    const order = await this.clinician.createRecord('order', {...input, ...overrides});

    const stepInput = {clinician: this.clinician, technician: lab?.technician, order, reason, delivery, fittingNote};
    for (const runStep of STEPS_BY_STATUS[status]) {
      await runStep(stepInput);
    }
    return this.clinician.fetchRecord('order', order.id);
  }
}

module.exports = {ApiPractice};
