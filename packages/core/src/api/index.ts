export * from './account';
export * from './auth';
export * from './billing';
export * from './errors';
export * from './linkUrl';
export * from './scans';
