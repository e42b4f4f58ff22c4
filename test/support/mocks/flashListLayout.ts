// FlashList renders no row until it has measured itself, and its own jestSetup does not load.
const measureList = () => ({ x: 0, y: 0, width: 400, height: 3000 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: measureList,
  measureFirstChildLayout: measureList,
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
};
