export * from './savedDay';
