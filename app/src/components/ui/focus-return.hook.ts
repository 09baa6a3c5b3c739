/** iOS and Android return the focus themselves when a modal closes. */
export function useFocusReturn(): void {}
