export interface PushOptions {
  /** The deep link that a tap opens. */
  url: string;
  badgeCount: number;
}

export interface PushSender {
  /** Delivers to every device that `userId` has registered. */
  send(userId: string, title: string, body: string, options: PushOptions): Promise<void>;
}
