// Compiles each schema at its first use. Validation otherwise dominates loading a long history.
import 'zod/compile';
