const {ApiClinic} = require('./ApiClinic');

class ApiLab extends ApiClinic {
  /** Creates a lab with an admin and a technician. */
  static async create(apiUrl, {name = 'Harbor Fabrication', adminLogin, technicianLogin} = {}) {
    const lab = await this.createWithAdmin(
      apiUrl,
      {displayName: 'Morgan Ellis', ...adminLogin},
      {name, kind: 'lab', address: '72 Dockside Way, Tacoma, WA 98421', phone: '(253) 555-0177'},
    );
    lab.technician = await lab.addMember({displayName: 'Theo Nakamura', role: 'technician', ...technicianLogin});
    return lab;
  }
}

module.exports = {ApiLab};
