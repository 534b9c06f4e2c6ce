/** A failure of the phone's hardware or system. code is a key of the "errors" texts. */
export class DeviceError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
