import type { System } from '@/services/system/System';
import type { Language } from '@/types/language';

import { version } from '../../package.json';

/** Opens nothing, and records what it was asked to open. */
export class FakeSystem implements System {
  readonly appVersion = version;
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];

  constructor(
    private readonly language: Language,
    private readonly fontScale: number,
    public isFailing: boolean,
  ) {}

  getLanguage = () => this.language;
  useFontScale = () => this.fontScale;
  openWebPage = (url: string) => this.recordCall(this.openedUrls, url);
  openUrl = (url: string) => this.recordCall(this.openedUrls, url);
  openAppSettings = () => this.recordCall(this.openedUrls, 'app-settings:');
  shareText = (text: string) => this.recordCall(this.sharedTexts, text);

  private async recordCall(calls: string[], argument: string): Promise<void> {
    if (this.isFailing) throw new Error('The system is in mode "failure"');
    calls.push(argument);
  }
}
