// Reanimated's Jest mock lacks the frame callbacks that react-native-sortables needs.
import { View } from "react-native"

function Grid({ data, renderItem }) {
  return data.map((item, index) => <View key={item.id}>{renderItem({ item, index })}</View>)
}

export default { Grid, Handle: View }
