import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 7000;

export function showSuccessToast(title) {
  Toast.show({ type: 'success', text1: title, visibilityTime: 2500 });
}

/** With onRetry, the toast has a retry button and stays until it is dismissed. */
export function showErrorToast({ title, description, onRetry, retryLabel }) {
  Toast.show({
    type: 'error',
    text1: title,
    text2: description,
    props: { onRetry, retryLabel },
    autoHide: !onRetry,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

export function hideToast() {
  Toast.hide();
}
