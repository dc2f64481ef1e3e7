export function EditReviewScreen(): null { return null; }
