import { act, renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useCommentScroll } from './useCommentScroll.js';

function renderCommentScroll({ isKeyboardVisible = false, linkedCommentId } = {}) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: isKeyboardVisible }));
  const scrollView = { assureFocusedInputVisible: jest.fn(), scrollToEnd: jest.fn() };
  const scrollToView = jest.fn();
  const { result } = renderHook(() =>
    useCommentScroll({ scrollRef: { current: scrollView }, scrollToView, linkedCommentId }),
  );
  return { result, scrollView, scrollToView };
}

test('the keyboard of another field does not count as typing a comment', () => {
  const { result } = renderCommentScroll({ isKeyboardVisible: true });

  expect(result.current.isTypingComment).toBe(false);
});

test('the focused composer with an open keyboard counts as typing a comment', () => {
  const { result } = renderCommentScroll({ isKeyboardVisible: true });

  act(() => result.current.composerProps.onFocus());

  expect(result.current.isTypingComment).toBe(true);
});

test('a growing composer stays above the keyboard', () => {
  const { result, scrollView } = renderCommentScroll({ isKeyboardVisible: true });
  act(() => result.current.composerProps.onFocus());

  act(() => result.current.scrollProps.onContentSizeChange());

  expect(scrollView.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});

test('the end is reached by scrolling, and left when the content grows', () => {
  const { result } = renderCommentScroll();
  const { onLayout, onScroll, onContentSizeChange } = result.current.scrollProps;
  act(() => onLayout({ nativeEvent: { layout: { height: 600 } } }));
  act(() => onContentSizeChange(400, 1000));

  act(() => onScroll({ nativeEvent: { contentOffset: { y: 400 } } }));
  expect(result.current.isAtEnd).toBe(true);

  act(() => onContentSizeChange(400, 1500));
  expect(result.current.isAtEnd).toBe(false);
});

test('follows the linked comment until the user scrolls', () => {
  const { result, scrollToView } = renderCommentScroll({ linkedCommentId: 'c1' });
  act(() => result.current.linkedCommentRef('comment view'));
  act(() => result.current.scrollProps.onContentSizeChange());

  act(() => result.current.scrollProps.onScrollBeginDrag());
  act(() => result.current.scrollProps.onContentSizeChange());

  expect(scrollToView.mock.calls).toEqual([['comment view']]);
});
