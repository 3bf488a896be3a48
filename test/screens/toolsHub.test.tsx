import {screen} from '@testing-library/react-native';
import {pressButton} from '../helpers/actions';
import {renderTool} from '../helpers/renderTool';
import {TOOL_TITLES} from '../helpers/toolTitles';

it.each(TOOL_TITLES)('opens %s from the hub and returns', async title => {
  await renderTool(title);
  expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('heading', {name: 'Tools'})).toBeOnTheScreen();
});
