import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import {TYPING_DEBOUNCE_MS} from '../api/adminApi';

/** A list's text field and page. New text returns to the first page. */
export function useListFilter() {
  const [text, setText] = useState('');
  const [page, setPage] = useState(1);
  const [debouncedText] = useDebounce(text.trim(), TYPING_DEBOUNCE_MS);

  function changeText(nextText: string) {
    setText(nextText);
    setPage(1);
  }

  return {text, changeText, debouncedText, page, setPage};
}
