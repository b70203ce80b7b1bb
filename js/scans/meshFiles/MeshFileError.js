/** A mesh file that cannot be used. `code` selects the text that the user sees (`scans:fileErrors.<code>`). */
export class MeshFileError extends Error {
  /**
   * @param {'unsupportedFormat'|'tooLarge'|'tooManyTriangles'|'damaged'|'noSurface'|'incomplete'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'MeshFileError';
    this.code = code;
  }
}
