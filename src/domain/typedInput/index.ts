export * from './typedDate';
export * from './typedText';
