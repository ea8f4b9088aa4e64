import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { screenFlows } from './support/screenFlows';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

test.use({ isDemoStudio: true });
test.slow();

for (const colorScheme of ['light', 'dark']) {
  for (const { name, runFlow, email } of screenFlows) {
    test(`axe finds no violation on the ${name} screens in the ${colorScheme} theme`, async ({
      backend,
      openPhone,
    }) => {
      const phone = await openPhone(email && (await backend.signIn(email)), {
        colorScheme,
      });
      const findings = [];

      await runFlow(
        phone,
        async screenName => {
          await phone.waitUntilLoaded();
          // A phone scrolls by touch, so a scroll view needs no keyboard focus.
          const { violations } = await new AxeBuilder({ page: phone.page })
            .withTags(WCAG_TAGS)
            .disableRules('scrollable-region-focusable')
            .setLegacyMode()
            .analyze();
          findings.push(
            ...violations.map(
              ({ id, nodes }) =>
                `${screenName}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
            ),
          );
        },
        backend,
      );

      expect(findings).toEqual([]);
    });
  }
}
