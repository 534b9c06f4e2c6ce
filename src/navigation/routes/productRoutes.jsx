import { ProductDetailScreen } from '../../screens/Products/ProductDetailScreen';
import { ProductFormScreen } from '../../screens/Products/ProductFormScreen';
import { ProductListScreen } from '../../screens/Products/ProductListScreen';
import { RecipeEditorScreen } from '../../screens/Products/RecipeEditorScreen';
import { Stack } from '../Stack';

export const productRoutes = (
  <Stack.Group>
    <Stack.Screen name="Products" component={ProductListScreen} />
    <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <Stack.Screen name="ProductForm" component={ProductFormScreen} />
    <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
  </Stack.Group>
);
