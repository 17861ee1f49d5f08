package terrain

import "math"

// splineSize is the number of samples that contribute to a value of a cubic spline.
const splineSize = 4

// splineWeights are the contributions of the lattice samples from firstIndex on to one position.
type splineWeights struct {
	firstIndex int
	weights    [splineSize]float64
}

// getSplineWeights returns the uniform cubic B-spline basis at each of degrees.
func getSplineWeights(degrees []float64, samplesPerDegree float64) []splineWeights {
	result := make([]splineWeights, len(degrees))
	for index, value := range degrees {
		position := value * samplesPerDegree
		t := position - math.Floor(position)
		s := 1 - t
		result[index] = splineWeights{
			firstIndex: int(math.Floor(position)) - 1,
			weights:    [splineSize]float64{s * s * s / 6, (4 - 6*t*t + 3*t*t*t) / 6, (4 - 6*s*s + 3*s*s*s) / 6, t * t * t / 6},
		}
	}
	return result
}

// apply returns the weighted sum of the first splineSize samples that lie stride apart.
func (w *splineWeights) apply(samples []float64, stride int) float64 {
	return w.weights[0]*samples[0] + w.weights[1]*samples[stride] +
		w.weights[2]*samples[2*stride] + w.weights[3]*samples[3*stride]
}
