import { getActiveResourcesInfo } from 'node:process';
import { setImmediate } from 'node:timers/promises';

const FILE_REQUEST_TYPES = ['FSReqCallback', 'FSReqPromise', 'CloseReq'];

/** Fake timers do not wait for Node's thread pool, so on a busy machine a test would overtake the app's file work. */
export async function waitForFileOperations() {
  while (getActiveResourcesInfo().some((type) => FILE_REQUEST_TYPES.includes(type))) await setImmediate();
}
