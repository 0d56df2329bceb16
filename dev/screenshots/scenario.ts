import type { Page } from 'playwright-core';
import type { PageOptions } from '../../e2e/support/browser';
import type { OpenPhoneOptions, Phone } from '../../e2e/support/phone';
import type { Demo } from '../demo/demo';

export interface ScenarioContext {
  /** True in the `small` variant, which is on a small phone or a narrow window. */
  hasLongNames: boolean;
  /** The demo organisation, with long names in that variant. Scenarios share it: do not change it. */
  getDemo: () => Promise<Demo>;
  openPhone: (options?: OpenPhoneOptions) => Promise<Phone>;
  openWebPanel: (options?: PageOptions) => Promise<Page>;
  /**
   * Saves the page that was opened last, in each theme, once it has stopped changing.
   * It also waits for skeletons and spinners, unless `name` contains `loading` or `pending`.
   */
  capture: (name: string) => Promise<void>;
}

/** A file in scenarios/ exports these by name as `scenarios`. */
export type Scenarios = Record<
  string,
  (context: ScenarioContext) => Promise<void>
>;
