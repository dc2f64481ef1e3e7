export function StayPreparationScreen(): null { return null; }
