const {ApiAccount} = require('./api/ApiAccount');
const {ApiLab} = require('./api/ApiLab');
const {ApiPractice} = require('./api/ApiPractice');
const {createDemoCase} = require('./createDemoCase');
const demoCases = require('./demoCases.json');
const {DEMO_LOGINS} = require('./demoLogins');

async function signInToDemoClinics(apiUrl) {
  const practice = await ApiPractice.loadForAdmin(await ApiAccount.signIn(apiUrl, DEMO_LOGINS.practiceAdmin));
  const lab = await ApiLab.loadForAdmin(await ApiAccount.signIn(apiUrl, DEMO_LOGINS.labAdmin));
  practice.clinician = await ApiAccount.signIn(apiUrl, DEMO_LOGINS.clinician);
  lab.technician = await ApiAccount.signIn(apiUrl, DEMO_LOGINS.technician);
  return {practice, lab};
}

async function createDemoClinics(apiUrl) {
  const practice = await ApiPractice.create(apiUrl, {
    adminLogin: DEMO_LOGINS.practiceAdmin,
    clinicianLogin: DEMO_LOGINS.clinician,
  });
  const lab = await ApiLab.create(apiUrl, {adminLogin: DEMO_LOGINS.labAdmin, technicianLogin: DEMO_LOGINS.technician});
  await practice.linkLab(lab);
  await practice.addPendingMember({email: 'priya@northgate.example', displayName: 'Priya Raman'});
  for (const demoCase of demoCases) {
    await createDemoCase({practice, lab}, demoCase);
  }
}

/** Creates the demo clinics and their records through the API at apiUrl, unless the first demo account exists. */
async function loadDemoData(apiUrl) {
  try {
    await createDemoClinics(apiUrl);
  } catch (error) {
    if (error.response?.data.code !== 'email_taken') {
      throw error;
    }
  }
}

module.exports = {loadDemoData, signInToDemoClinics};
