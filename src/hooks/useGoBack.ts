import { useNavigation } from '@react-navigation/native';

/** The returned function does nothing once the screen has lost focus, as after a double tap. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
