import type { JobService } from '@/store/ports';

const appName = document.title;
const askBeforeLeaving = (event: BeforeUnloadEvent) => event.preventDefault();

/** A job lives as long as its tab: the title shows its progress, and closing the tab asks first. */
export const service: JobService = {
  async show({ working, percent }) {
    document.title = working && percent !== null ? `${percent}% · ${appName}` : appName;
    window.onbeforeunload = working ? askBeforeLeaving : null;
  },
  async stop() {
    document.title = appName;
    window.onbeforeunload = null;
  },
  async announce() {},
  listen() {}
};
