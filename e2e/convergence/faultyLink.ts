/** One phone's connection to the real server. It sees every reply, also those that it loses. */
export class FaultyLink {
  isConnected = true;
  /** How many of the next writes reach the server and get no reply. */
  pendingDropCount = 0;
  /** The body of the first successful reply to each write, in the order of their arrival. */
  readonly acceptedBodiesByWriteId = new Map<string, unknown>();
  /** How many times the server answered a write that it had already accepted. */
  replayCount = 0;
  private readonly requests: Promise<unknown>[] = [];

  /** `processSignal` is aborted when the app that sent `request` is killed. */
  async sendRequest(request: Request, processSignal: AbortSignal): Promise<Response> {
    const isUp = () => this.isConnected && !processSignal.aborted;
    if (!isUp()) throw new TypeError('The request was lost.');

    const writeId = request.headers.get('Idempotency-Key');
    const exchange = this.forwardRequest(request, writeId);
    this.requests.push(exchange);
    const response = await exchange;

    const shouldDrop = writeId !== null && this.pendingDropCount > 0;
    if (shouldDrop) this.pendingDropCount -= 1;
    if (shouldDrop || !isUp()) throw new TypeError('The reply was lost.');
    return response;
  }

  async waitForRequests(): Promise<void> {
    await Promise.allSettled(this.requests);
  }

  private async forwardRequest(request: Request, writeId: string | null): Promise<Response> {
    const response = await fetch(request);
    const text = await response.clone().text();
    if (writeId === null || !response.ok) return response;
    if (this.acceptedBodiesByWriteId.has(writeId)) this.replayCount += 1;
    else this.acceptedBodiesByWriteId.set(writeId, text && JSON.parse(text));
    return response;
  }
}
