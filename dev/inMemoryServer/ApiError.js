const STATUSES_BY_CODE = {
  unauthorized: 401,
  invalid_credentials: 401,
  membership_required: 403,
  membership_removed: 403,
  not_found: 404,
  version_conflict: 409,
  invalid_request: 422,
};

export class ApiError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
    this.status = STATUSES_BY_CODE[code];
  }
}
