const {ApiAccount} = require('./ApiAccount');

/** A clinic and its admin, created through the server's HTTP API. */
class ApiClinic {
  constructor(admin, clinic) {
    this.admin = admin;
    this.clinic = clinic;
  }

  /** Registers adminLogin and creates a clinic from clinicInput. Returns an instance of the class it is called on. */
  static async createWithAdmin(apiUrl, adminLogin, clinicInput) {
    const admin = await ApiAccount.register(apiUrl, adminLogin);
    await admin.http.post('/clinics', {timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, ...clinicInput});
    return this.loadForAdmin(admin);
  }

  static async loadForAdmin(admin) {
    const {data: clinic} = await admin.http.get('/clinic');
    return new this(admin, clinic);
  }

  /** Registers a user who asks to join, and leaves the request pending. */
  async addPendingMember(login) {
    const account = await ApiAccount.register(this.admin.apiUrl, login);
    const {data} = await account.http.post('/membership', {inviteCode: this.clinic.inviteCode});
    account.memberId = data.membership.id;
    return account;
  }

  async addMember({role, ...login}) {
    const account = await this.addPendingMember(login);
    await this.admin.http.post(`/members/${account.memberId}/approve`, {role});
    return account;
  }
}

module.exports = {ApiClinic};
