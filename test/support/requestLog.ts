interface Request {
  /** 1 for a request that waited for no other, 2 for one sent after such a request's response, and so on. */
  roundTripNumber: number;
  /** Undefined until the response. */
  readCount?: number;
}

const requests: Request[] = [];

/** Returns the function that records the response. */
export function recordRequest() {
  const answeredRequests = requests.filter(({ readCount }) => readCount !== undefined);
  const request: Request = {
    roundTripNumber: 1 + Math.max(0, ...answeredRequests.map(({ roundTripNumber }) => roundTripNumber)),
  };
  requests.push(request);
  return (readCount: number) => void (request.readCount ??= readCount);
}

export function clearRequests() {
  requests.length = 0;
}

export function summarizeRequests() {
  return {
    pendingCount: requests.filter(({ readCount }) => readCount === undefined).length,
    readCount: requests.reduce((total, { readCount = 0 }) => total + readCount, 0),
    roundTripCount: Math.max(0, ...requests.map(({ roundTripNumber }) => roundTripNumber)),
  };
}
