import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`. Only the real one moves `Date`.
const { env } = runInThisContext('process');

export function travelTo(zone) {
  env.TZ = zone;
}
