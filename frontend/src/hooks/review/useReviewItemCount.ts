export function useReviewItemCount(): number {
  return 0;
}
