/** A shop's product or a clinic's service. */
export interface CatalogItem {
  projectId: string;
  name: string;
  /** Per `unit`, in the project's currency. */
  price: number;
  /** Free text such as «كيلو»; may be empty. */
  unit: string;
  /** Whether a quantity may be a fraction. */
  soldByWeight: boolean;
  durationMin: number | null;
  available: boolean;
  createdAt: Date;
}
