import type { Scene } from '../scene';

export default [
  {
    name: 'link-unknown',
    async open(page) {
      await page.goto('/no-such-screen');
      await page.getByText('This link doesn’t work').waitFor();
    },
  },
  {
    name: 'about',
    async open(page, content) {
      await page.goto('/about');
      await page.getByText(content.campus.name).waitFor();
    },
  },
] satisfies Scene[];
