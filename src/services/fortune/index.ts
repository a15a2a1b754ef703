export { type Fortune, getFortune } from './fortune';
export {
  createTemplateReading,
  type FortuneReading,
  fortuneReadingSchema,
  getReadingKey,
  type ReadingRequest,
} from './fortuneReading';
export { getFortuneTexts } from './fortuneTexts';
export * from './FortuneWriter';
export * from './generateReading';
export * from './inputRows';
export * from './templateWriter';
