export interface SmsSender {
  /** `phone` is in E.164. Rejects when the gateway does not accept the message. */
  send(phone: string, text: string): Promise<void>;
}
