/** An exclusive upper bound for `(created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC`. */
export interface Keyset {
  createdAt: string;
  id: string;
}
