import type { TFunction } from 'i18next';
import type { PreviewPage } from '../../dev/browser/previewPage';
import type { SeedContext } from '../../dev/seed/seedContext';

export interface ScenarioContext {
  preview: PreviewPage;
  t: TFunction;
  seedContext: SeedContext;
  /** Captures what fits the phone's screen. */
  captureScreen(name: string): Promise<void>;
  /** Captures the screen with all of its scrolling content. */
  captureFullScreen(name: string): Promise<void>;
}

/** Drives a fresh install through some states, and captures each. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
