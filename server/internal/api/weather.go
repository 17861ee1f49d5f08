package api

import "context"

// GetWeather implements GET /weather.
func (s *Server) GetWeather(ctx context.Context, request GetWeatherRequestObject) (GetWeatherResponseObject, error) {
	snapshot, err := s.options.Weather.GetSnapshot(ctx, request.Params.PreserveID)
	if err != nil {
		return nil, err
	}
	return GetWeather200JSONResponse(snapshot), nil
}
