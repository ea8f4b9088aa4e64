import { expect } from 'vitest';

/** Returns the JSON of a response that must have succeeded. */
export function readSuccessBody(response) {
  expect(response.statusCode, response.body).toBeLessThan(300);
  return response.json();
}

export async function listItems(caller, url, query) {
  return readSuccessBody(await caller.get(url, query)).items;
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}

export function countStatusCodes(responses) {
  const counts = {};
  for (const { statusCode } of responses) {
    counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  }
  return counts;
}
