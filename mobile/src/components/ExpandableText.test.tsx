import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/components/renderComponent';
import { ExpandableText } from './ExpandableText';

function renderMeasuredText(heights: { visibleHeight: number; fullHeight: number }) {
  renderComponent(<ExpandableText text="Introduction" />);
  const [visibleText, measuredText] = screen.getAllByText('Introduction', { includeHiddenElements: true });
  fireEvent(visibleText!, 'layout', { nativeEvent: { layout: { height: heights.visibleHeight } } });
  fireEvent(measuredText!, 'layout', { nativeEvent: { layout: { height: heights.fullHeight } } });
}

describe('ExpandableText', () => {
  it('offers no More when the text fits', () => {
    renderMeasuredText({ visibleHeight: 44, fullHeight: 44 });

    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  it('removes the line limit on More', () => {
    renderMeasuredText({ visibleHeight: 88, fullHeight: 220 });

    fireEvent.press(screen.getByRole('button', { name: 'More' }));

    expect(screen.getByText('Introduction')).not.toHaveProp('numberOfLines');
  });
});
