import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AnswerMarkdown } from './AnswerMarkdown';

test('loads no image', () => {
  render(<AnswerMarkdown text="Rest today ![chart](https://example.com/chart.png)" />);

  expect(JSON.stringify(screen.toJSON())).not.toContain('example.com');
});

test('shows the text of a link, but does not open it', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  render(<AnswerMarkdown text="Read [this plan](https://example.com/plan)" />);

  fireEvent.press(screen.getByText('this plan'));

  expect(openUrl).not.toHaveBeenCalled();
});
