package labels_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"sassafras/internal/tiles/labels"
)

var style = &labels.Style{Size: 20, Margin: 10, RepeatDistance: 600}

func newLayout(t *testing.T) *labels.Layout {
	t.Helper()
	layout, err := labels.NewLayout(func(bound orb.Bound) bool { return bound.Min.X() >= 0 })
	require.NoError(t, err)
	return layout
}

func listTexts(layout *labels.Layout) []string {
	var texts []string
	for _, label := range layout.GetLabels() {
		texts = append(texts, label.Text)
	}
	return texts
}

func TestALabelThatWouldOverlapAnEarlierOneIsOmitted(t *testing.T) {
	layout := newLayout(t)

	layout.AddAtPoint("Reading", style, orb.Point{500, 500})
	layout.AddAtPoint("Wyomissing", style, orb.Point{540, 510})
	layout.AddAtPoint("Birdsboro", style, orb.Point{540, 580})

	require.Equal(t, []string{"Reading", "Birdsboro"}, listTexts(layout))
}

func TestALabelThatWouldBeCutOffIsOmitted(t *testing.T) {
	layout := newLayout(t)

	layout.AddAtPoint("Reading", style, orb.Point{20, 500})

	require.Empty(t, layout.GetLabels())
}

func TestANameWithACharacterThatTheFontLacksIsOmitted(t *testing.T) {
	layout := newLayout(t)

	layout.AddAtPoint("Chinatown 唐人街", style, orb.Point{500, 500})

	require.Empty(t, layout.GetLabels())
}

func TestALongNameIsWrapped(t *testing.T) {
	layout := newLayout(t)

	layout.AddAtPoint("French Creek State Park", style, orb.Point{500, 500})

	bound := layout.GetLabels()[0].Bound
	require.Less(t, bound.Max.X()-bound.Min.X(), 160.0)
	require.Greater(t, bound.Max.Y()-bound.Min.Y(), 2*style.Size)
}

func TestTextReadsFromLeftToRightWhateverTheDirectionOfItsLine(t *testing.T) {
	eastward, westward := newLayout(t), newLayout(t)

	eastward.AddAlongLine("Mill Rd", style, orb.LineString{{0, 100}, {600, 100}})
	westward.AddAlongLine("Mill Rd", style, orb.LineString{{600, 100}, {0, 100}})

	require.InDeltaSlice(t, eastward.GetLabels()[0].GetOutline()[0][0][:], westward.GetLabels()[0].GetOutline()[0][0][:], 0.01)
}

func TestALineShorterThanItsNameHasNoLabel(t *testing.T) {
	layout := newLayout(t)

	layout.AddAlongLine("Thompsons Bridge Rd", style, orb.LineString{{0, 100}, {180, 100}})

	require.Empty(t, layout.GetLabels())
}

func TestALabelMovesAwayFromACorner(t *testing.T) {
	layout := newLayout(t)

	layout.AddAlongLine("Valley Creek", style, orb.LineString{{100, 100}, {400, 100}, {400, 400}})

	require.Len(t, layout.GetLabels(), 1)
	require.False(t, layout.GetLabels()[0].GetOutline().Bound().Contains(orb.Point{395, 105}))
}

func TestANameIsRepeatedAlongALongLine(t *testing.T) {
	layout := newLayout(t)

	layout.AddAlongLine("Mill Rd", style, orb.LineString{{0, 100}, {3000, 100}})

	require.Len(t, layout.GetLabels(), 3)
}

func TestTheSecondCarriagewayDoesNotRepeatAShield(t *testing.T) {
	layout := newLayout(t)

	layout.AddShields("I-95", style, orb.LineString{{0, 100}, {800, 100}})
	layout.AddShields("I-95", style, orb.LineString{{800, 110}, {0, 110}})

	require.Len(t, layout.GetLabels(), 1)
}

func TestTheBoundOfABentLabelContainsItsGlyphs(t *testing.T) {
	layout := newLayout(t)

	layout.AddAlongLine("Wyoming Pkwy", style, orb.LineString{{100, 400}, {250, 220}, {420, 100}})

	label := layout.GetLabels()[0]
	require.Equal(t, label.Bound, label.Bound.Union(label.GetOutline().Bound().Pad(2.5)))
}
