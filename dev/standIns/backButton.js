/** The Escape key stands in for Android's back button. */
export const backButton = {
  intercept(listener) {
    const handleKeyUp = ({ key }) => key === 'Escape' && listener();
    document.addEventListener('keyup', handleKeyUp);
    return () => document.removeEventListener('keyup', handleKeyUp);
  },
};
