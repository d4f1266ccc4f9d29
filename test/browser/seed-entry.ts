export { sampleProjects } from '../sample/projects';
export { createSeededFile } from '../sample/seed';
export { closeConnections } from '../node/sqlite';
