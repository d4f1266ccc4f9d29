export { sampleProjects } from '@/bench/sample-data';
export { createSeededFile } from '@/bench/seed';
export { closeConnections } from '@/test/node/sqlite';
