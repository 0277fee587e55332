const TopEvents = () => null;

export default TopEvents;
