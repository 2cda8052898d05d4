/** Follows React Native's `XMLHttpRequest`: cumulative text, which a failure overwrites. */
export class FakeXmlHttpRequest {
  static sentRequests: FakeXmlHttpRequest[] = [];

  status = 0;
  responseText = '';
  url = '';
  body: unknown;
  headers: Record<string, string> = {};
  isAborted = false;
  private isFinished = false;
  private listeners: { type: string; listener(): void }[] = [];

  static install(): void {
    FakeXmlHttpRequest.sentRequests = [];
    Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });
  }

  static getLatest(): FakeXmlHttpRequest {
    const request = FakeXmlHttpRequest.sentRequests.at(-1);
    if (!request) {
      throw new Error('No XMLHttpRequest has been sent.');
    }
    return request;
  }

  addEventListener(type: string, listener: () => void): void {
    this.listeners.push({ type, listener });
  }

  open(_method: string, url: string): void {
    this.url = url;
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name] = value;
  }

  send(body: string): void {
    this.body = JSON.parse(body);
    FakeXmlHttpRequest.sentRequests.push(this);
  }

  abort(): void {
    this.isAborted = !this.isFinished;
    this.finish('abort');
  }

  receiveChunk(text: string): void {
    this.status = 200;
    this.responseText += text;
    this.emit('progress');
  }

  receiveEvent(name: string, data: object): void {
    this.receiveChunk(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
  }

  /** Ends the response; no `progress` event announces `text`. */
  receiveEnd(text = '', status = 200): void {
    this.status = status;
    this.responseText += text;
    this.finish('load');
  }

  receiveError(status: number, code: string): void {
    this.receiveEnd(JSON.stringify({ field: null, code, message: `Message of ${code}` }), status);
  }

  loseConnection(): void {
    this.responseText = 'The network connection was lost.';
    this.finish('error');
  }

  private finish(type: string): void {
    this.emit(type);
    this.emit('loadend');
    this.isFinished = true;
  }

  private emit(type: string): void {
    if (!this.isFinished) {
      this.listeners.filter(entry => entry.type === type).forEach(entry => entry.listener());
    }
  }
}
