import { screen } from '@testing-library/react-native';

import { updatePreferences } from '../../src/hooks/usePreferences';
import { openPage, PAGE_PATHS } from './openPage';

/** Also matches an uninterpolated `{{value}}` and a translation key such as `tabs.home`. */
const UNRESOLVED_TEXT = /NaN|undefined|Infinity|\bnull\b|\[object|\{\{|^[a-z]\w*([.:][a-z]\w+)+$/;

test.each(PAGE_PATHS.flatMap((path) => [[path, 'en'] as const, [path, 'ko'] as const]))(
  '%s in %s shows and speaks no unresolved value',
  async (path, language) => {
    updatePreferences({ language });

    await openPage(path);

    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByText(UNRESOLVED_TEXT)).toBeNull();
    expect(screen.queryByLabelText(UNRESOLVED_TEXT)).toBeNull();
  },
);
