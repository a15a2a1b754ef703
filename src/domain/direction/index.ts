export * from './directionSystem';
export * from './origin';
export * from './preset';
export * from './sector';
export * from './sectorGeometry';
